export interface SuggestedFields {
  number: string | null;
  issuedOn: string | null;
  expiresOn: string | null;
}
