export const MOUNT_TEXT = {
  row: {
    title: "Mount",
    types: { fixed: "Fixed", yoke: "Yoke" },
    details: { fixed: "Panel or airframe", yoke: "Yoke or kneeboard" },
  },
  yokeDetected: "The device turns with the controls, so Mount is now Yoke.",
  undo: "Undo",
  useYoke: "Use Yoke",
  levelNow: "Level now",
  levelled: "Horizon levelled to this mount.",
  reset: "Attitude level reset.",
  /** `title` is on the flag. A tap on the flag shows `help`. */
  flags: {
    needsLevelling: {
      title: "NOT LEVELLED",
      help: "Put the device in its mount with the aircraft level, then level the horizon.",
    },
    mayBeReversed: {
      title: "MAY BE REVERSED",
      help: "A flat device learns which edge points forward in a take-off run or a turn. Look outside.",
    },
    checkLevel: {
      title: "CHECK LEVEL",
      help: "The horizon reads wrong. Check the mount, then level it in straight and level cruise.",
    },
    mountMoving: {
      title: "MOUNT MOVING",
      help: "The device turns with the controls, so the bank is wrong while you roll.",
    },
    checkBank: {
      title: "CHECK BANK",
      help: "The bank may be wrong, from a slip or a turning mount. Check it outside.",
    },
  },
  levellingHint: "Press and hold the horizon to level it",
  levellingRefusals: {
    demo: "Exit the demo to level the horizon.",
    noMotionData: "Not levelled: there is no attitude reading yet. Wait a few seconds.",
    moving: "Not levelled: the device is moving. Hold it steady in its mount.",
    notGravity: "Not levelled: the sensors do not read steady gravity. Keep the device still.",
    notUpright: "Not levelled: the picture is not upright. Turn the device the right way up.",
    turning: "Not levelled: you are turning. Fly straight with the wings level.",
    climbing: "Not levelled: you are climbing or descending. Hold your altitude.",
    accelerating: "Not levelled: your speed is changing. Let it settle at cruise.",
    unconfirmed: "Not levelled: GPS has not confirmed level flight. Fly straight and level.",
    slipping: "Not levelled: the ball is off centre. Centre it, or wait 30 s if the device moved.",
    vibrating: "Not levelled: without GPS, level only when parked with the engine off.",
    rolling: "Not levelled: you are taxiing. Stop first.",
  },
} as const;
