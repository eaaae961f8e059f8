import { MapPin, Phone } from "react-native-feather";
import {
    AppText,
    Avatar,
    Card,
    Column,
    Divider,
    IconButton,
    IconText,
    Row,
    Section,
    useCallPhone,
} from "../../Components/index.js";
import { useList } from "../../stores/lists.js";

const ContactRow = ({ name, phone }) => {
    const callPhone = useCallPhone();
    return (
        <Row gap="ms">
            <Avatar name={name} />
            <Column gap="none" flex>
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText color="textSecondary">{phone || "No phone number"}</AppText>
            </Column>
            {phone ? (
                <IconButton
                    icon={Phone}
                    tone="brand"
                    label={`Call ${name}`}
                    onPress={() => callPhone(phone)}
                />
            ) : null}
        </Row>
    );
};

const DistributorContacts = ({ distributor }) => {
    const { id, name, code, address, contactName, phone } = distributor;
    const srList = useList("srs");
    const srs = srList.items.filter(sr => sr.distributorId === id);

    return (
        <>
            <Card>
                <Column gap="none">
                    <AppText heading variant="title">
                        {name}
                    </AppText>
                    <AppText color="textSecondary">{code}</AppText>
                </Column>
                {address ? <IconText icon={MapPin}>{address}</IconText> : null}
                <Divider />
                {contactName || phone ? (
                    <ContactRow name={contactName || "Office"} phone={phone} />
                ) : (
                    <AppText color="textSecondary">No contact person yet.</AppText>
                )}
            </Card>
            <Section card title="Sales representatives">
                {srs.map(sr => (
                    <ContactRow key={sr.id} name={sr.name} phone={sr.phone} />
                ))}
                {srs.length === 0 && !srList.isLoading && (
                    <AppText color="textSecondary">None listed for this distributor.</AppText>
                )}
            </Section>
        </>
    );
};

export default DistributorContacts;
