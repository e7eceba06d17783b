import { useRef, useState, type ReactElement } from "react";
import { SCENARIOS } from "../scenarios";
import { TEST_FTP_LOGIN } from "../standIns/FakeFtpClient";
import "./panel.css";
import { createScenarioUrl, readScenarioNames } from "./scenarioUrl";
import { sendServerState, SERVER_STATES, type ServerStateName } from "./serverControl";

const SCENARIO_ENTRIES = Object.entries(SCENARIOS);
const GROUPS = [...new Set(SCENARIO_ENTRIES.map(([, scenario]) => scenario.group))];

/** The app in a phone-sized frame, with the scenario panel beside it. The iframe gives it a phone's window size. */
export function DesktopPreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [activeNames, setActiveNames] = useState(readScenarioNames);
  const appUrl = createScenarioUrl(activeNames);
  const toggleScenario = (name: string): void => {
    const names = activeNames.includes(name) ? activeNames.filter((other) => other !== name) : [...activeNames, name];
    window.history.replaceState(null, "", createScenarioUrl(names));
    setActiveNames(names);
  };
  const changeServerState = (name: string): void => {
    const appWindow = frameRef.current?.contentWindow;
    if (appWindow) sendServerState(appWindow, name as ServerStateName);
  };
  return (
    <div className="preview">
      <iframe key={appUrl} ref={frameRef} title="Watchroll" src={appUrl} allow="clipboard-write" />
      <aside>
        <h1>Scenarios</h1>
        <p>A change restarts the app.</p>
        {GROUPS.map((group) => (
          <fieldset key={group}>
            <legend>{group}</legend>
            {SCENARIO_ENTRIES.filter(([, scenario]) => scenario.group === group).map(([name, scenario]) => (
              <label key={name}>
                <input type="checkbox" checked={activeNames.includes(name)} onChange={() => toggleScenario(name)} />
                {scenario.label}
                <small>{scenario.description}</small>
              </label>
            ))}
          </fieldset>
        ))}
        <fieldset>
          <legend>Test FTP server</legend>
          <label>
            State
            <select
              key={appUrl}
              defaultValue={activeNames.includes("serverStopped") ? "Stopped" : "Running"}
              onChange={(event) => changeServerState(event.target.value)}
            >
              {Object.keys(SERVER_STATES).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <dl>
            {Object.entries(TEST_FTP_LOGIN).map(([field, value]) => (
              <div key={field}>
                <dt>{field}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
        </fieldset>
      </aside>
    </div>
  );
}
