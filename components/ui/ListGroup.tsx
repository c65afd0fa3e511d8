import { Children, type ReactNode } from "react";
import { type Role, StyleSheet, View } from "react-native";
import { Panel } from "@/components/ui/Panel";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { OUTLINE_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface ListGroupProps {
  title?: string;
  role?: Role;
  /** One child per row. */
  children: ReactNode;
}

/** A panel of rows with a divider between them. */
export function ListGroup({ title, role = "group", children }: ListGroupProps) {
  const palette = usePalette();
  return (
    <View>
      {title ? <SectionHeading title={title} /> : null}
      <Panel role={role} style={styles.panel}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && [styles.divider, { borderColor: palette.outline }]}>{row}</View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden" },
  divider: { borderTopWidth: OUTLINE_WIDTH },
});
