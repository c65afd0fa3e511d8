import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(", ")}; install Chromium or set CHROMIUM_PATH`
    );
  }
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromiumPath(), args: ["--disable-gpu", "--disable-quic"] };
}
