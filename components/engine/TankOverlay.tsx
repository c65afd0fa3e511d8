import { StyleSheet, View } from "react-native";
import {
  LINE_HEIGHT_RATIO,
  type OverlayTextLayout,
  type TankCell,
} from "@/components/engine/layout/tankCells";
import { AppPressable } from "@/components/ui/AppPressable";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { PRESSED_STYLE } from "@/constants/controlStates";
import type { ColorName } from "@/constants/palettes";
import { ENGINE_TEXT } from "@/i18n/engineText";
import { getAbsoluteStyle } from "@/utils/geometry";

interface OverlayTextProps {
  text: string;
  layout: OverlayTextLayout;
  scale: number;
  color: ColorName;
}

/** The gauge or the button around this text already announces it. */
export function OverlayText({ text, layout, scale, color }: OverlayTextProps) {
  const size = layout.size * scale;
  return (
    <View style={[styles.textFrame, getAbsoluteStyle(layout.rect, scale)]}>
      <InstrumentText
        accessible={false}
        color={color}
        numberOfLines={layout.lineCount}
        size={size}
        style={{ lineHeight: Math.floor(size * LINE_HEIGHT_RATIO), textAlign: layout.align }}
      >
        {text}
      </InstrumentText>
    </View>
  );
}

interface TankOverlayProps {
  cell: TankCell;
  scale: number;
  onEditTanks: () => void;
}

/** Adds a tank's name to its gauge. A tank without a capacity becomes a link to the tanks editor. */
export function TankOverlay({ cell, scale, onEditTanks }: TankOverlayProps) {
  const { tank, rect, name, capacityPrompt } = cell;
  const promptRectInCell = {
    ...capacityPrompt.rect,
    x: capacityPrompt.rect.x - rect.x,
    y: capacityPrompt.rect.y - rect.y,
  };
  return (
    <>
      <OverlayText color="primaryText" layout={name} scale={scale} text={tank.name} />
      {tank.capacity === null && (
        <AppPressable
          aria-label={ENGINE_TEXT.formatSetCapacityLabel(tank.name)}
          onPress={onEditTanks}
          role="button"
          style={({ pressed }) => [getAbsoluteStyle(rect, scale), pressed && PRESSED_STYLE]}
        >
          <OverlayText
            color="accent"
            layout={{ ...capacityPrompt, rect: promptRectInCell }}
            scale={scale}
            text={ENGINE_TEXT.setCapacity}
          />
        </AppPressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  textFrame: { justifyContent: "center", pointerEvents: "none" },
});
