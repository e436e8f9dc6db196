/** No valid response from the API arrived. A write may or may not have been applied. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}
