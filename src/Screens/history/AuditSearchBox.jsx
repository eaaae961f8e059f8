import { useEffect, useState } from "react";
import { SearchBox } from "../../Components/index.js";

const SEARCH_DEBOUNCE_MS = 400;

/** Holds the typed text itself, so a keystroke renders no row and sends no request. */
const AuditSearchBox = ({ initialText, onSearch }) => {
    const [text, setText] = useState(initialText);

    useEffect(() => {
        const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text, onSearch]);

    return (
        <SearchBox
            label="Search outlet or distributor"
            placeholder="Outlet or distributor"
            value={text}
            onChange={setText}
        />
    );
};

export default AuditSearchBox;
