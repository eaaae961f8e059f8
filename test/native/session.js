export const SESSION = {
    serverUrl: "https://field.example",
    accessToken: "access-token",
    refreshToken: "refresh-token",
    user: {
        id: "7c0f6f0e-3c0b-4a53-9d53-0f4c1a2b3c4d",
        orgId: "2b1e8a44-6d1f-4f0a-8b7e-5a6b7c8d9e0f",
        orgName: "Delta Foods",
        name: "Nadia Rahman",
        email: "nadia@example.com",
        role: "supervisor",
        active: true,
    },
};
