import { useQuery } from "@tanstack/react-query";
import { MAILS_PATH } from "../servers/paths.js";
import { PanelSection } from "./controls.jsx";

const POLL_INTERVAL_MS = 2000;

const fetchMails = async () => (await fetch(MAILS_PATH)).json();

const MailItem = ({ mail, simulator }) => {
    const joinLink = mail.text.match(/shelftrail:\/\/\S+/)?.[0];

    return (
        <details>
            <summary>
                {mail.subject}
                <small>To {mail.to}</small>
            </summary>
            <pre>{mail.text}</pre>
            {joinLink && (
                <button disabled={!simulator} onClick={() => simulator.deliverLink(joinLink)}>
                    Open the link on the phone
                </button>
            )}
        </details>
    );
};

const MailSection = ({ simulator }) => {
    const { data: mails = [] } = useQuery({
        queryKey: ["mails"],
        queryFn: fetchMails,
        refetchInterval: POLL_INTERVAL_MS,
        networkMode: "always",
    });

    return (
        <PanelSection title="Caught mail">
            {mails.length === 0 && <p className="hint">Invitations and reset codes arrive here.</p>}
            {mails.map(mail => (
                <MailItem key={mail.id} mail={mail} simulator={simulator} />
            ))}
        </PanelSection>
    );
};

export default MailSection;
