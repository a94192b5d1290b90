import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';

// A package's root module would add every weight to the bundle.
export const FONT_SOURCES = { Caveat_600SemiBold, YoungSerif_400Regular };
