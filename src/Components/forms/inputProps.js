export const EMAIL_INPUT_PROPS = { inputMode: "email", autoCapitalize: "none", autoCorrect: false };

export const NAME_INPUT_PROPS = { autoCapitalize: "words", autoCorrect: false };

export const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false };
