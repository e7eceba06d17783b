import { TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import {
  accessRequestSchema,
  DEFAULT_FIELDS,
  type AccessFormValues,
  type AccessRequest,
} from "../../src/Model/Access/accessRequest";

/** What Setup submits. By default, the fake FTP server's login with the base path "/". */
export function createAccessRequest(fields: Partial<AccessFormValues> = {}): AccessRequest {
  const ftpFields = { ...TEST_FTP_LOGIN, port: String(TEST_FTP_LOGIN.port), mode: "ftp" };
  return accessRequestSchema.parse({ ...DEFAULT_FIELDS, ...ftpFields, ...fields });
}
