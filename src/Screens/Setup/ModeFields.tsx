import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text, TextInput } from "react-native-paper";
import { AppButton } from "../../Components/AppButton";
import { Card } from "../../Components/Card";
import { FormTextField } from "../../Components/FormTextField";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import type { AccessFormValues, AccessRequest } from "../../Model/Access/accessRequest";
import type { AccessMode } from "../../Model/Access/accessSettings";
import { getGrantedPath } from "../../Model/Access/describeAccess";
import { describeError } from "../../Model/errors";
import { HOST_APP_NAME, HOST_DIRECTORY_NAME } from "../../Model/Format/hostLayout";
import { useServices } from "../../State/storeHooks";

interface FieldsProps {
  control: Control<AccessFormValues, unknown, AccessRequest>;
}

const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

function DirectFields({ control }: FieldsProps): ReactElement {
  return (
    <>
      <SecondaryText>Android asks for permission to open your files when you test the connection.</SecondaryText>
      <FormTextField {...VERBATIM_INPUT} control={control} name="directory" label="Folder" hint="In internal storage" />
    </>
  );
}

function FolderGrantFields({ control }: FieldsProps): ReactElement {
  const { colors } = useAppTheme();
  const { hostAccess } = useServices();
  const { field, fieldState } = useController({ control, name: "treeUri" });
  const picker = useMutation({
    mutationFn: () => hostAccess.requestFolderGrant(),
    onSuccess: (treeUri) => treeUri !== null && field.onChange(treeUri),
  });
  const errorMessage = picker.error ? describeError(picker.error) : fieldState.error?.message;
  return (
    <>
      <SecondaryText>
        Open {HOST_DIRECTORY_NAME} in internal storage, then tap “Use this folder”. If Android refuses, use FTP.
      </SecondaryText>
      {field.value !== "" && <Text variant="titleMedium">{getGrantedPath(field.value) || "Whole storage"}</Text>}
      {errorMessage && (
        <Text variant="bodyMedium" aria-live="polite" style={{ color: colors.error }}>
          {errorMessage}
        </Text>
      )}
      <AppButton
        mode="contained-tonal"
        icon="folder-open-outline"
        label={field.value === "" ? "Choose folder" : "Choose again"}
        isDisabled={picker.isPending}
        onPress={() => picker.mutate()}
      />
    </>
  );
}

function FtpFields({ control }: FieldsProps): ReactElement {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const fieldProps = { ...VERBATIM_INPUT, control };
  return (
    <>
      <SecondaryText>Start the FTP server in your file manager, then enter its port and login.</SecondaryText>
      <View style={styles.address}>
        <FormTextField {...fieldProps} name="host" label="Host" inputMode="url" style={styles.host} />
        <FormTextField {...fieldProps} name="port" label="Port" inputMode="numeric" style={styles.port} />
      </View>
      <FormTextField {...fieldProps} name="user" label="Username" />
      <FormTextField
        {...fieldProps}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordVisible}
        right={
          <TextInput.Icon
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={isPasswordVisible ? "Hide password" : "Show password"}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <FormTextField
        {...fieldProps}
        name="basePath"
        label="Base path"
        inputMode="url"
        hint={`Watchroll looks for the ${HOST_APP_NAME} folder near here`}
      />
    </>
  );
}

const FIELDS_BY_MODE = { direct: DirectFields, folderGrant: FolderGrantFields, ftp: FtpFields };

export function ModeFields({ mode, control }: FieldsProps & { mode: AccessMode }): ReactElement {
  const Fields = FIELDS_BY_MODE[mode];
  return (
    <Card style={styles.card}>
      <Fields control={control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  address: { flexDirection: "row", gap: 8 },
  host: { flex: 3 },
  port: { flex: 2 },
});
