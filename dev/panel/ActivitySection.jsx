import { useStore } from "zustand";
import { PanelSection } from "./controls.jsx";

const ActivityList = ({ activityStore }) => {
    const { openedUrls, shares } = useStore(activityStore);

    return (
        <ul>
            {openedUrls.map((url, index) => (
                <li key={`url-${index}`}>
                    <code>{url}</code>
                </li>
            ))}
            {shares.map(({ text, fileName, objectUrl }, index) => (
                <li key={`share-${index}`}>
                    {text ?? (
                        <a href={objectUrl} download={fileName}>
                            {fileName}
                        </a>
                    )}
                </li>
            ))}
        </ul>
    );
};

const ActivitySection = ({ simulator }) => (
    <PanelSection title="Opened in other apps">
        <p className="hint">Directions, calls and shared files are listed here.</p>
        {simulator && <ActivityList activityStore={simulator.activityStore} />}
    </PanelSection>
);

export default ActivitySection;
