import { colors } from "../../Config/theme.js";
import IconButton from "../controls/IconButton.jsx";

const HeaderButton = props => <IconButton color={colors.onBrand} size="iconLarge" {...props} />;

export default HeaderButton;
