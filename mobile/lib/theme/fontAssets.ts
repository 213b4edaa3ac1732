import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

import { fonts } from './tokens';

export const fontAssets = {
  [fonts.display]: Poppins_600SemiBold,
  [fonts.body]: Manrope_500Medium,
  [fonts.bodyBold]: Manrope_700Bold,
};
