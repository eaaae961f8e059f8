@import "../fonts.css";

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

/* A phone's scroll indicators take no width. */
* {
    scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
    outline: none;
}

/* A phone keeps the layout of a covered screen. With display: none, a list would measure its rows
   as empty and render all of them. */
[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

.viewfinder {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
}

.date-picker {
    width: 232px;
    padding: 24px 24px 12px;
    border: 0;
    border-radius: 24px;
    font: 14px Poppins-Medium;
    text-align: right;
}

.date-picker::backdrop {
    background: rgb(0 0 0 / 45%);
}

.date-picker label {
    display: grid;
    gap: 12px;
    margin-bottom: 12px;
    text-align: left;
}

.date-picker input {
    padding: 12px;
    border: 1px solid #757575;
    border-radius: 8px;
    font: 16px Poppins-Regular;
}

.date-picker button {
    min-width: 64px;
    min-height: 44px;
    border: 0;
    background: none;
    color: #1565c0;
    font: inherit;
    cursor: pointer;
}
