export const ROOM_ID = '3f0e5c1a-7b2d-4e8f-9a41-6c5d2b7e8f90';
