import { Edit2 } from "react-native-feather";
import { Pill } from "../../Components/index.js";

const CorrectedPill = () => <Pill icon={Edit2} label="Corrected" tone="violet" />;

export default CorrectedPill;
