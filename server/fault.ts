/** A failure of a service that we call. The log shows an error's code, and never its message. */
export const fault = (code: string) => Object.assign(new Error(code), { code });
