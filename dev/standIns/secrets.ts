/** The bearer token that the local functions show to the stand-ins. */
export const STAND_IN_SECRET = 'stand-in-secret';
