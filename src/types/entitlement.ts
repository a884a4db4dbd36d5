/** The server's last word, kept so that Pro holds offline. */
export interface CachedEntitlement {
  proUnlocked: boolean;
  aiCredits: number;
  installId: string | null;
  updatedAt: number;
}
