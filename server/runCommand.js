/** Runs an entry point. A failure prints the error's message and sets exit code 1. */
export const runCommand = async command => {
    try {
        await command();
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
};
