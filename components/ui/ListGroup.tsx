import { Children, type ReactNode } from "react";
import { type Role, StyleSheet, View } from "react-native";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { SectionHeading } from "@/components/ui/SectionHeading";

interface ListGroupProps {
  title?: string;
  role?: Role;
  /** One child per row. */
  children: ReactNode;
}

/** A panel of rows with a divider between them. */
export function ListGroup({ title, role = "group", children }: ListGroupProps) {
  return (
    <View>
      {title ? <SectionHeading title={title} /> : null}
      <Panel role={role} style={styles.panel}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 ? <Divider /> : null}
            {row}
          </>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden" },
});
