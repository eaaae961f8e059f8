import { useState } from "react";
import iconUrl from "../../assets/images/icon.svg";
import AccountsSection from "./AccountsSection.jsx";
import ActivitySection from "./ActivitySection.jsx";
import ClockSection from "./ClockSection.jsx";
import DisplaySection from "./DisplaySection.jsx";
import HardwareSection from "./HardwareSection.jsx";
import LocationSection from "./LocationSection.jsx";
import MailSection from "./MailSection.jsx";
import PhoneFrame, { SCREEN_SIZES } from "./PhoneFrame.jsx";

const SimulatorPage = () => {
    const [screenSize, setScreenSize] = useState(SCREEN_SIZES.phone);
    const [launchCount, setLaunchCount] = useState(0);
    // The running app's `window.simulator`; null while it launches.
    const [simulator, setSimulator] = useState(null);

    const relaunchApp = () => {
        setSimulator(null);
        setLaunchCount(count => count + 1);
    };

    return (
        <main className="page">
            <PhoneFrame screenSize={screenSize} launchCount={launchCount} onLaunch={setSimulator} />
            <div className="panel">
                <header>
                    <img src={iconUrl} alt="" width="44" height="44" />
                    <div>
                        <h1>Shelftrail</h1>
                        <p className="hint">The real app and server, on a simulated phone</p>
                    </div>
                    <button onClick={relaunchApp}>Relaunch app</button>
                </header>
                <div className="sections">
                    <AccountsSection onSessionChange={relaunchApp} />
                    <HardwareSection />
                    <DisplaySection
                        screenSize={screenSize}
                        onScreenSizeChange={setScreenSize}
                        onRelaunch={relaunchApp}
                    />
                    <LocationSection />
                    <ClockSection />
                    <MailSection simulator={simulator} />
                    <ActivitySection simulator={simulator} />
                </div>
            </div>
        </main>
    );
};

export default SimulatorPage;
