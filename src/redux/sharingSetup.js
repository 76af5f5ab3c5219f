import { keepFamilyInStep } from './carrierSync';
import sharingSlice from './slices/sharingSlice';

export const SLICES = [sharingSlice];
export const LISTENERS = [keepFamilyInStep];
