import { useInViewport } from "@mantine/hooks";
import axios from "axios";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { restartRow } from "../standIns/camera";
import {
  type Controls,
  controlsStore,
  outputsStore,
  POSITIONS,
  SCENES,
} from "../standIns/controls";
import { API_URL } from "../standIns/network";
import { PRINTER_CONDITIONS } from "../standIns/printer/conditions";

const PERMISSION_STATUSES = ["granted", "undetermined", "denied"];

const CONTROL_FIELDS: { name: keyof Controls; label: string; options: readonly string[] }[] = [
  { name: "network", label: "Network", options: ["online", "offline"] },
  { name: "position", label: "Position", options: Object.keys(POSITIONS) },
  { name: "printer", label: "Printer", options: PRINTER_CONDITIONS },
  { name: "scene", label: "Camera", options: SCENES },
  { name: "location", label: "Location access", options: [...PERMISSION_STATUSES, "approximate"] },
  { name: "camera", label: "Camera access", options: PERMISSION_STATUSES },
  { name: "notifications", label: "Notifications", options: PERMISSION_STATUSES },
];

/** The panel is not part of the phone, so the network switch does not apply to its requests. */
const devApi = axios.create({ baseURL: `${API_URL}/dev` });

/** An image takes the server about a second, so it is requested only while the panel is visible. */
function LastTicket({ isVisible }: { isVisible: boolean }): ReactNode {
  const zpl = useStore(outputsStore, (outputs) => outputs.ticketZpl);
  const [imageUrl, setImageUrl] = useState<string>();

  useEffect(() => {
    if (zpl === null || !isVisible) return;
    void devApi
      .post<Blob>("/ticket-image", { zpl }, { responseType: "blob" })
      .then(({ data }) => setImageUrl(URL.createObjectURL(data)));
  }, [zpl, isVisible]);

  return imageUrl ? <img src={imageUrl} alt="Last printed ticket" /> : <p>None yet.</p>;
}

export function DevPanel(): ReactNode {
  const controls = useStore(controlsStore);
  const { ref, inViewport } = useInViewport();
  return (
    <aside ref={ref} className="panel">
      <h2>Simulated phone</h2>
      {CONTROL_FIELDS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            name={name}
            value={controls[name]}
            onChange={({ target }) => controlsStore.setState({ [name]: target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={restartRow}>Return to the start of the row</button>
      <button onClick={() => void devApi.post("/flags")}>Flag a plate in Market Square</button>
      <iframe title="Test logins and inbox" src={`${API_URL}/dev/inbox`} loading="lazy" />
      <h2>Last printed ticket</h2>
      <LastTicket isVisible={inViewport} />
    </aside>
  );
}
