export interface Invitation {
  code: string;
  url: string;
  expiresAt: string;
}
export interface Volunteer {
  id: string;
  name: string;
  createdAt: string;
  lastSeenAt: string;
}
