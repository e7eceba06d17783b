import type { FtpBehavior } from "../../dev/node/ftpServer/FtpBehavior";
import { describeStorageContract } from "../support/storageContract";
import { failCommand, startScriptedServer } from "./scriptedServer";

const PROFILES: Record<string, Partial<FtpBehavior>> = {
  "Apache FtpServer": {},
  "Apache FtpServer on a folder grant": {
    keepsOldTail: true,
    renameOntoExisting: "addsNumber",
    unsupportedCommands: ["MFMT"],
  },
  "primitive ftpd": { dotFiles: "listed", renameOntoExisting: "overwrites" },
  SwiFTP: {
    dotFiles: "listed",
    commandsWithoutOptions: ["MLSD"],
    missingPathListing: "refused",
    unsupportedCommands: ["EPSV"],
  },
  "a server with one connection and no extensions": {
    maxConnectionCount: 1,
    unsupportedCommands: ["EPSV", "MLSD", "SIZE", "MDTM", "MFMT", "OPTS"],
  },
  "a server that answers every SIZE with 550": failCommand("SIZE", { reply: "550 Could not get file size" }),
};

for (const [name, behavior] of Object.entries(PROFILES)) {
  describeStorageContract(`FtpStorage on an imitation of ${name}`, async () => {
    const { files, storage } = await startScriptedServer(behavior, {}, { basePath: "/base" });
    files.createDirectory("base");
    return storage;
  });
}
