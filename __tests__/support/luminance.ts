/** Returns the WCAG 2 relative luminance of sRGB channels from 0 to 1. */
export function calculateLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the mean and the maximum relative luminance of RGBA `bytes`. */
export function measureLuminance(bytes) {
  let sum = 0;
  let maximum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) {
    const luminance = calculateLuminance([0, 1, 2].map((index) => bytes[offset + index] / 255));
    sum += luminance;
    maximum = Math.max(maximum, luminance);
  }
  return { mean: sum / (bytes.length / 4), maximum };
}
