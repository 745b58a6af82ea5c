// The operating systems that the adapters distinguish.

export type PhoneOs = 'android' | 'ios';
