import { SCRIPT_ACTION_PREFIX } from "../../Format/dataTags";
import { createShapeLayer, FACE_SIZE, type WatchSource } from "../../Format/layers";
import { insertLayers } from "../../Format/splices";
import { createChange, createSkip, type EditOutcome } from "../Edit";
import { RADIANS_PER_DEGREE } from "../Geometry/areas";
import { LIGHT_VARIABLE } from "../light";
import { createTapZoneLayer, placeLightZone, type LightZone } from "../tapZones";

const SURFACE_LAYER = {
  name: "Light",
  ...createShapeLayer({
    // Authors use opacity -1 to stop a layer from taking taps. In case the host does not, it is off the screen too.
    x: `${LIGHT_VARIABLE} and 0 or ${FACE_SIZE * 2}`,
    opacity: `${LIGHT_VARIABLE} and 100 or -1`,
    width: FACE_SIZE,
    height: FACE_SIZE,
    display: "b",
    tap_action: `${SCRIPT_ACTION_PREFIX}${LIGHT_VARIABLE}=false`,
  }),
};

/** It toggles, so that it also turns the light off if the host gives a tap to the lower of two targets. */
const SWITCH_ACTION = `${SCRIPT_ACTION_PREFIX}${LIGHT_VARIABLE}=not ${LIGHT_VARIABLE}`;

function describeSwitch({ zone: { x, y }, sharesTaps }: LightZone): string | undefined {
  const hour = (Math.round(Math.atan2(x, -y) / RADIANS_PER_DEGREE / 30) + 12) % 12 || 12;
  const sentences = [
    ...(x === 0 && y === 0 ? [] : [`The centre is taken, so the switch is near ${hour} o'clock`]),
    ...(sharesTaps ? ["The switch lies on top of one of its own tap areas"] : []),
  ];
  return sentences.join(". ") || undefined;
}

/** Adds an invisible switch, and a white surface on top of everything that any tap turns off again. */
export function addLight(watch: WatchSource): EditOutcome {
  const placement = placeLightZone(watch);
  if (!placement) return createSkip("notApplicable", "Its own tap areas leave no room for a switch");
  const layers = [createTapZoneLayer(placement.zone, "Light switch", SWITCH_ACTION), SURFACE_LAYER];
  const splice = insertLayers(watch.definition, watch.definition.layers.length, layers);
  return createChange(watch, [splice], describeSwitch(placement));
}
