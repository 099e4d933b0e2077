/** Creates an error such as an Expo module throws. The native exception's class name determines `code`. */
export function createCodedError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}
