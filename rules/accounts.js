import { z } from "zod";
import { booleanField, createRequiredText } from "./fields.js";
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from "./limits.js";

export const ROLE_LABELS = { rep: "Rep", supervisor: "Supervisor" };

export const isSupervisor = user => user.role === "supervisor";

export const emailField = createRequiredText("Enter an e-mail address.")
    .toLowerCase()
    .regex(/^[^\s@",;<>]+@[^\s@",;<>]+\.[^\s@",;<>]+$/, "Enter a valid e-mail address.");

const PASSWORD_TOO_LONG = `Use at most ${MAX_NAME_LENGTH} characters.`;
const newPasswordField = z
    .string("Choose a password.")
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_NAME_LENGTH, PASSWORD_TOO_LONG);
const nameField = createRequiredText("Enter a name.");
const roleField = z.enum(Object.keys(ROLE_LABELS), "Choose rep or supervisor.");

export const signUpSchema = z.object({
    orgName: createRequiredText("Enter the organisation's name."),
    name: nameField,
    email: emailField,
    password: newPasswordField,
});

export const signInSchema = z.object({
    email: emailField,
    password: z.string("Enter your password.").min(1).max(MAX_NAME_LENGTH, PASSWORD_TOO_LONG),
});

export const acceptCodeSchema = z.object({
    email: emailField,
    code: createRequiredText("Enter the code."),
    password: newPasswordField,
});

export const forgotPasswordSchema = z.object({ email: emailField });

export const refreshTokenSchema = z.object({ refreshToken: createRequiredText("Sign in again.") });

export const invitationSchema = z.object({ email: emailField, name: nameField, role: roleField });

export const userUpdateSchema = z
    .object({ name: nameField, role: roleField, active: booleanField })
    .partial();
