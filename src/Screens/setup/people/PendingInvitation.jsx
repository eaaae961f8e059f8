import { useState } from "react";
import { Send } from "react-native-feather";
import { inviteUser } from "../../../Api/users.js";
import { Notice } from "../../../Components/index.js";
import { useSetupWrite } from "../useSetupWrite.js";
import InvitationCard from "./InvitationCard.jsx";

const PendingInvitation = ({ user }) => {
    const [invitation, setInvitation] = useState(null);
    const sendWrite = useSetupWrite();
    const resendInvitation = async () => setInvitation(await sendWrite(inviteUser, user));

    if (invitation) {
        return <InvitationCard invitation={invitation} />;
    }
    return (
        <Notice
            tone="warning"
            title="Has not joined yet"
            message="A new invitation replaces the earlier code."
            action={{ label: "Invite again", icon: Send, onPress: resendInvitation }}
        />
    );
};

export default PendingInvitation;
