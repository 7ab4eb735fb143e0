import { corner, gap, palette } from "@studshelf/design";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";
import { takePhoto } from "@/device/shutter";
import { usePhotoChoice } from "../photos/use-photo-choice";

export function Viewfinder({ onPhoto }: { onPhoto(uri: string): void }): ReactElement {
  const [permission] = useCameraPermissions({ request: true });
  const { pickFrom } = usePhotoChoice();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<"starting" | "ready" | "broken">("starting");
  const isFocused = useIsFocused();
  const height = useWindowDimensions().height * 0.42;

  async function take(): Promise<void> {
    if (camera.current) onPhoto((await takePhoto(camera.current)).uri);
  }

  async function choose(): Promise<void> {
    const uri = await pickFrom("library");
    if (uri) onPhoto(uri);
  }

  const fromLibrary = {
    icon: "images-outline",
    label: "Choose from library",
    onPress: choose,
  } as const;
  const isDenied = permission?.granted === false;
  if (isDenied || state === "broken") {
    return (
      <Blank
        art="camera-outline"
        title={isDenied ? "Camera access is off" : "The camera didn't start"}
        text="Choose a photo from your library instead. The front of the box works best."
      >
        <Button look="main" {...fromLibrary} />
      </Blank>
    );
  }
  return (
    <>
      <View style={[styles.stage, { height }]}>
        {permission && isFocused && (
          <CameraView
            ref={camera}
            onCameraReady={() => setState("ready")}
            onMountError={() => setState("broken")}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.guide} />
      </View>
      <Txt tone="secondary" center>
        The front of the box works best.
      </Txt>
      <Button
        look="main"
        icon="camera"
        label="Take photo"
        disabled={state !== "ready"}
        onPress={take}
      />
      <Button {...fromLibrary} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    padding: gap.xl,
    borderRadius: corner.large,
    overflow: "hidden",
    backgroundColor: palette.well,
  },
  guide: {
    flex: 1,
    borderRadius: corner.medium,
    borderWidth: 2,
    borderColor: palette.text,
    opacity: 0.6,
  },
});
