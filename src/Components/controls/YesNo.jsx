import Segmented from "./Segmented.jsx";

const OPTIONS = [
    { value: true, label: "Yes", tone: "success" },
    { value: false, label: "No", tone: "error" },
];

const YesNo = props => <Segmented options={OPTIONS} {...props} />;

export default YesNo;
