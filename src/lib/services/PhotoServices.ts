export type PhotoServices = object;
