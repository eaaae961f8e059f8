import { useMutation } from "@tanstack/react-query";
import { saveSession } from "../../src/Sync/sessionStorage.js";
import { createSession } from "../app/createSession.js";
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "../demo/demoAccounts.js";
import { keychain } from "../device/keychain.js";
import { launchConfig } from "../device/launchConfig.js";
import { storage } from "../device/storage.js";
import { PanelSection } from "./controls.jsx";
import { useSettings } from "./hooks.js";

const signIn = async email => {
    const session = await createSession(launchConfig.serverUrl, { email, password: DEMO_PASSWORD });
    await saveSession({ keychain, storage }, session);
};

const AccountsSection = ({ onSessionChange }) => {
    const { isAirplaneMode } = useSettings();
    const { mutate, error } = useMutation({
        mutationFn: signIn,
        onSuccess: onSessionChange,
        networkMode: "always",
    });

    return (
        <PanelSection title="Test logins">
            <p className="hint">
                Click one to sign in, or type it with the password <code>{DEMO_PASSWORD}</code>
            </p>
            {DEMO_ACCOUNTS.map(({ name, email, role }) => (
                <button key={email} className="account" onClick={() => mutate(email)}>
                    <span>
                        {name}
                        <small>{email}</small>
                    </span>
                    <span className={`role ${role}`}>{role}</span>
                </button>
            ))}
            {error && (
                <p role="alert">
                    {isAirplaneMode ? "Turn off airplane mode to sign in." : error.message}
                </p>
            )}
        </PanelSection>
    );
};

export default AccountsSection;
