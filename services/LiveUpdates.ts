/** What changed on the server. `account` means that anything may have. */
export type Topic =
  "account" | "invitations" | "experiences" | "tickets" | "moderation" | "activity";

export type Unsubscribe = () => void;

export interface LiveUpdates {
  /** Stay connected as the owner of `token` until the returned function is called. */
  connect(token: string): Unsubscribe;
  onChange(listener: (topics: Topic[]) => void): Unsubscribe;
}
