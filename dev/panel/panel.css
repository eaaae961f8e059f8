.panel {
    flex: 1;
    min-width: 320px;
    max-width: 720px;
}

header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 4px 0 16px;
}

header div {
    flex: 1;
}

h1,
h2,
p,
ul {
    margin: 0;
    padding: 0;
}

h1 {
    font: 20px/26px Poppins-SemiBold;
}

h2 {
    font: 14px/24px Poppins-SemiBold;
}

.hint,
small {
    display: block;
    color: var(--text-secondary);
    font: 12px/1.5 Poppins-Regular;
}

[role="alert"] {
    color: #c62828;
}

.sections {
    columns: 320px;
    column-gap: 12px;
}

section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    margin-bottom: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: white;
    break-inside: avoid;
}

.row {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 8px;
    min-height: 32px;
}

button,
select,
input[type="text"] {
    box-sizing: border-box;
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: white;
    color: inherit;
    font: inherit;
}

input[type="text"] {
    flex: 1;
    min-width: 0;
}

button {
    color: var(--brand-text);
    font-family: Poppins-Medium;
    white-space: nowrap;
    cursor: pointer;
}

button:hover {
    background: var(--brand-tint);
}

button:disabled {
    opacity: 0.5;
    pointer-events: none;
}

.buttons {
    display: grid;
    grid-auto-flow: column;
    gap: 8px;
}

.options {
    display: flex;
    gap: 4px;
}

.options button {
    min-height: 28px;
    padding: 0 8px;
    font-size: 12px;
}

.options [aria-pressed="true"] {
    border-color: var(--brand);
    background: var(--brand);
    color: white;
}

[role="switch"] {
    appearance: none;
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    cursor: pointer;
    background: #8f98a3 radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat;
    transition: background 0.15s;
}

[role="switch"]:checked {
    background-color: var(--brand);
    background-position: right;
}

.account {
    display: flex;
    justify-content: space-between;
    align-items: center;
    margin: 0 -8px;
    padding: 2px 8px;
    border: 0;
    color: inherit;
    text-align: left;
}

.role {
    padding: 2px 10px;
    border-radius: 12px;
    background: var(--brand-tint);
    color: var(--brand-text);
    font-size: 11px;
    text-transform: capitalize;
}

.role.supervisor {
    background: #f5f1fe;
    color: #6d28d9;
}

li,
details {
    padding: 6px 0;
    border-top: 1px solid #eeeeee;
    list-style: none;
    overflow-wrap: anywhere;
}

summary {
    cursor: pointer;
}

pre {
    padding: 8px;
    border-radius: 8px;
    background: #f5f5f5;
    font-size: 12px;
    white-space: pre-wrap;
}

code {
    color: #212121;
}
