const SUBJECTS_BY_PROVIDER = { google: "shopper", apple: "moderator" };

/** The development backend takes the ID token as the subject. `subject` overrides the seeded ones. */
export function createTestSignIn({ subject, isCancelled } = {}) {
  return {
    providers: ["apple", "google"],
    async requestIdToken(provider) {
      if (isCancelled) return undefined;
      return { idToken: subject ?? SUBJECTS_BY_PROVIDER[provider], nonce: "test" };
    },
  };
}
