/** Generous, because a mobile carrier puts thousands of phones behind one address. */
export const CALLS_PER_ADDRESS = { attempts: 1000, minutes: 30 };

/** Per account, wherever they come from. A link still lets its owner in meanwhile. */
export const PASSWORD_GUESSES = { attempts: 10, minutes: 15 };

export const LINKS_PER_EMAIL = { attempts: 5, minutes: 15 };
