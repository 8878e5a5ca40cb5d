// SKELETON
export interface Stores {}
