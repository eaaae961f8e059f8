@import "../fonts.css";

:root {
    --brand: #1976d2;
    --brand-text: #1565c0;
    --brand-tint: #e8f1fb;
    --border: #d5dbe3;
    --text-secondary: #56606b;
}

body {
    margin: 0;
    background: #e9eef4;
    color: #212121;
    font:
        13px/1.5 Poppins-Regular,
        sans-serif;
}

.page {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    align-items: flex-start;
    gap: 24px 40px;
    padding: 16px 24px;
}

.phone {
    display: flex;
    flex: none;
    flex-direction: column;
    overflow: hidden;
    min-height: 560px;
    max-height: calc(100vh - 52px);
    border: 10px solid #14181d;
    border-radius: 40px;
    background: #fafafa;
    box-shadow: 0 18px 40px rgb(13 40 80 / 25%);
}

.phone iframe {
    flex: 1;
    min-height: 0;
    border: 0;
    background: var(--brand);
}

.status-bar {
    display: flex;
    justify-content: space-between;
    padding: 7px 22px 3px;
    background: var(--brand);
    color: white;
    font: 12px/18px Poppins-Medium;
}

.home-bar {
    width: 108px;
    height: 4px;
    margin: 8px auto 4px;
    border-radius: 2px;
    background: #14181d;
}

/* Wide enough for the panel to stay beside the phone and scroll by itself. */
@media (min-width: 820px) {
    .page {
        flex-wrap: nowrap;
        justify-content: safe center;
    }

    .panel {
        max-height: calc(100vh - 32px);
        overflow-y: auto;
    }
}
