CREATE TABLE "email_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "google_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "availability_weeks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"time_zone" text NOT NULL,
	"slots" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "availability_weeks_owner_week_key" UNIQUE("owner_id","week_start"),
	CONSTRAINT "availability_weeks_monday_check" CHECK (extract(isodow from "availability_weeks"."week_start") = 1),
	CONSTRAINT "availability_weeks_version_check" CHECK ("availability_weeks"."version" > 0),
	CONSTRAINT "availability_weeks_slots_check" CHECK (octet_length("availability_weeks"."slots") = 672 and "availability_weeks"."slots" !~ '[^POU]')
);
--> statement-breakpoint
CREATE TABLE "busy_intervals" (
	"link_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	CONSTRAINT "busy_intervals_key" PRIMARY KEY("link_id","end_at"),
	CONSTRAINT "busy_intervals_order_check" CHECK ("busy_intervals"."start_at" < "busy_intervals"."end_at")
);
--> statement-breakpoint
CREATE TABLE "calendar_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"source" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"session_id" uuid,
	"encrypted_refresh_token" text,
	"last_sync_at" timestamp with time zone,
	"error_message" text,
	CONSTRAINT "calendar_links_session_key" UNIQUE("session_id"),
	CONSTRAINT "calendar_links_status_check" CHECK ("calendar_links"."status" in ('active', 'error', 'revoked')),
	CONSTRAINT "calendar_links_source_check" CHECK (("calendar_links"."source" = 'device' and "calendar_links"."session_id" is not null) or ("calendar_links"."source" = 'google' and "calendar_links"."encrypted_refresh_token" is not null))
);
--> statement-breakpoint
CREATE TABLE "google_events" (
	"link_id" uuid NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"all_day" boolean NOT NULL,
	"start_date" date,
	"end_date" date,
	"busy" boolean NOT NULL,
	CONSTRAINT "google_events_key" PRIMARY KEY("link_id","id")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"invitation_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	CONSTRAINT "connections_pair_key" UNIQUE("user_a","user_b"),
	CONSTRAINT "connections_pair_order_check" CHECK ("connections"."user_a" < "connections"."user_b")
);
--> statement-breakpoint
CREATE TABLE "personal_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"duration_min" smallint NOT NULL,
	"reminder_min" smallint,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "personal_events_kind_check" CHECK ("personal_events"."kind" in ('meeting', 'reminder', 'block')),
	CONSTRAINT "personal_events_title_check" CHECK ("personal_events"."deleted" or char_length("personal_events"."title") between 1 and 120),
	CONSTRAINT "personal_events_duration_check" CHECK ("personal_events"."duration_min" between 15 and 720 and "personal_events"."duration_min" % 15 = 0)
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inviter_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"email" text,
	"token" text NOT NULL,
	"max_uses" integer,
	"uses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	"declined_at" timestamp with time zone,
	"emailed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_token_key" UNIQUE("token"),
	CONSTRAINT "invitations_uses_check" CHECK ("invitations"."uses" >= 0 and "invitations"."uses" <= "invitations"."max_uses"),
	CONSTRAINT "invitations_channel_check" CHECK ("invitations"."channel" = case when "invitations"."email" is null then 'link' else 'email' end)
);
--> statement-breakpoint
CREATE TABLE "meeting_participants" (
	"meeting_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"sort_index" smallint NOT NULL,
	"response" text NOT NULL,
	"responded_at" timestamp with time zone,
	CONSTRAINT "meeting_participants_key" PRIMARY KEY("meeting_id","user_id"),
	CONSTRAINT "meeting_participants_response_check" CHECK ("meeting_participants"."response" in ('pending', 'confirmed', 'declined'))
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organizer_id" uuid NOT NULL,
	"title" text,
	"duration_min" smallint NOT NULL,
	"range_start" date NOT NULL,
	"range_end" date NOT NULL,
	"day_start_min" smallint,
	"day_end_min" smallint,
	"start_at" timestamp with time zone,
	"status" text NOT NULL,
	"draft" json,
	"replaces_id" uuid,
	"replaced_by_id" uuid,
	"reminded_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "meetings_status_check" CHECK ("meetings"."status" in ('draft', 'pending', 'confirmed', 'declined', 'cancelled')),
	CONSTRAINT "meetings_title_check" CHECK (char_length("meetings"."title") between 1 and 120),
	CONSTRAINT "meetings_range_check" CHECK ("meetings"."range_start" <= "meetings"."range_end"),
	CONSTRAINT "meetings_start_check" CHECK (("meetings"."status" = 'draft') = ("meetings"."start_at" is null)),
	CONSTRAINT "meetings_draft_check" CHECK (("meetings"."status" = 'draft') = ("meetings"."draft" is not null)),
	CONSTRAINT "meetings_duration_check" CHECK ("meetings"."duration_min" between 15 and 240 and "meetings"."duration_min" % 15 = 0)
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_session_key" UNIQUE("session_id"),
	CONSTRAINT "device_tokens_platform_check" CHECK ("device_tokens"."platform" in ('ios', 'android'))
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"meeting_id" uuid,
	"cause_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"last_attempt_at" timestamp with time zone NOT NULL,
	"pushed_session_ids" uuid[] DEFAULT '{}' NOT NULL,
	"delivered_at" timestamp with time zone,
	CONSTRAINT "notices_kind_check" CHECK ("notices"."kind" in ('proposed', 'moved', 'confirmed', 'declined', 'cancelled', 'participantLeft', 'clash', 'responseReminder', 'availabilityRequest', 'invitationReceived', 'invitationAccepted'))
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_user_id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"has_custom_name" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"locale" text NOT NULL,
	"theme" text NOT NULL,
	"work_start" smallint NOT NULL,
	"work_end" smallint NOT NULL,
	"block_from_busy" boolean NOT NULL,
	"notify_proposals" boolean NOT NULL,
	"notify_outcomes" boolean NOT NULL,
	"notify_invitations" boolean NOT NULL,
	"notify_reminders" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "profiles_email_check" CHECK ("profiles"."email" = lower("profiles"."email")),
	CONSTRAINT "profiles_work_window_check" CHECK (0 <= "profiles"."work_start" and "profiles"."work_start" < "profiles"."work_end" and "profiles"."work_end" <= 1440),
	CONSTRAINT "profiles_locale_check" CHECK ("profiles"."locale" in ('en', 'pl')),
	CONSTRAINT "profiles_theme_check" CHECK ("profiles"."theme" in ('system', 'light', 'dark'))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "google_identities" ADD CONSTRAINT "google_identities_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_weeks" ADD CONSTRAINT "availability_weeks_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "busy_intervals" ADD CONSTRAINT "busy_intervals_link_id_calendar_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."calendar_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "google_events" ADD CONSTRAINT "google_events_link_id_calendar_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."calendar_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_a_profiles_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_b_profiles_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_invitation_id_invitations_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."invitations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_events" ADD CONSTRAINT "personal_events_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_profiles_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_participants" ADD CONSTRAINT "meeting_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_replaces_id_meetings_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."meetings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_replaced_by_id_meetings_id_fk" FOREIGN KEY ("replaced_by_id") REFERENCES "public"."meetings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_recipient_id_profiles_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "google_identities_user_index" ON "google_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calendar_links_owner_index" ON "calendar_links" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calendar_links_google_key" ON "calendar_links" USING btree ("owner_id") WHERE "calendar_links"."source" = 'google';--> statement-breakpoint
CREATE INDEX "connections_user_b_index" ON "connections" USING btree ("user_b","user_a");--> statement-breakpoint
CREATE INDEX "connections_invitation_index" ON "connections" USING btree ("invitation_id");--> statement-breakpoint
CREATE INDEX "personal_events_owner_start_index" ON "personal_events" USING btree ("owner_id","start_at","id");--> statement-breakpoint
CREATE INDEX "invitations_inviter_index" ON "invitations" USING btree ("inviter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email") WHERE "invitations"."email" is not null;--> statement-breakpoint
CREATE INDEX "invitations_unsent_index" ON "invitations" USING btree ("created_at") WHERE "invitations"."email" is not null and "invitations"."emailed_at" is null;--> statement-breakpoint
CREATE INDEX "meeting_participants_user_start_index" ON "meeting_participants" USING btree ("user_id","start_at","meeting_id");--> statement-breakpoint
CREATE INDEX "meetings_organizer_index" ON "meetings" USING btree ("organizer_id");--> statement-breakpoint
CREATE INDEX "meetings_draft_index" ON "meetings" USING btree ("created_at") WHERE "meetings"."draft" is not null;--> statement-breakpoint
CREATE INDEX "meetings_replaces_index" ON "meetings" USING btree ("replaces_id") WHERE "meetings"."replaces_id" is not null;--> statement-breakpoint
CREATE INDEX "meetings_replaced_by_index" ON "meetings" USING btree ("replaced_by_id") WHERE "meetings"."replaced_by_id" is not null;--> statement-breakpoint
CREATE INDEX "device_tokens_user_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_recipient_index" ON "notices" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_meeting_index" ON "notices" USING btree ("meeting_id","subject_id");--> statement-breakpoint
CREATE INDEX "notices_unread_index" ON "notices" USING btree ("recipient_id") WHERE "notices"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notices_undelivered_index" ON "notices" USING btree ("last_attempt_at") WHERE "notices"."delivered_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_clash_key" ON "notices" USING btree ("meeting_id","subject_id","cause_id") WHERE "notices"."kind" = 'clash';--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_email_key" ON "profiles" USING btree ("email") WHERE "profiles"."deletion_requested_at" is null;--> statement-breakpoint
CREATE INDEX "profiles_closed_index" ON "profiles" USING btree ("id") WHERE "profiles"."deletion_requested_at" is not null;