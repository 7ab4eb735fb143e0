import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { palette, typeface } from "@studshelf/design";
import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { SheetHost } from "@/components/SheetHost";
import { TapGuard } from "@/components/TapGuard";
import { ToastHost } from "@/components/ToastHost";
import { SessionProvider } from "../session/SessionProvider";

const FONTS = {
  [typeface.wordmark]: Syne_700Bold,
  [typeface.regular]: IBMPlexSans_400Regular,
  [typeface.semibold]: IBMPlexSans_600SemiBold,
  [typeface.bold]: IBMPlexSans_700Bold,
  [typeface.mono]: IBMPlexMono_500Medium,
  ...Ionicons.font,
};

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.canvas } };

export function RootLayout(): ReactElement | null {
  const [loaded, error] = useFonts(FONTS);
  useEffect(() => {
    if (loaded) hideSplash();
  }, [loaded]);
  if (error) throw error;
  if (!loaded) return null;
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <SessionProvider>
        <TapGuard>
          <ToastHost>
            <SheetHost>
              <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
            </SheetHost>
          </ToastHost>
        </TapGuard>
      </SessionProvider>
    </ThemeProvider>
  );
}
