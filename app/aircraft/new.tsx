import { AircraftEditor } from "@/components/forms/AircraftEditor";

export default function NewAircraftRoute() {
  return <AircraftEditor profile={null} />;
}
