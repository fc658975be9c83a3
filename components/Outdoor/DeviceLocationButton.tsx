import type { Location } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import {
  getDeviceLocation,
  LocationDeniedError,
} from "@/services/deviceLocation"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking, Platform } from "react-native"
import { roundLocation } from "./coordinates"

export function DeviceLocationButton({
  onLocate,
}: {
  onLocate(location: Location): void
}): ReactElement {
  const { t } = useTranslation()
  const { mutate, isPending, error } = useMutation({
    mutationFn: getDeviceLocation,
  })
  const isDenied = error instanceof LocationDeniedError
  return (
    <>
      <Button
        variant="secondary"
        icon="locate-fixed"
        label={t("location.useDevice")}
        isLoading={isPending}
        onPress={() =>
          mutate(undefined, {
            onSuccess: (location) => onLocate(roundLocation(location)),
          })
        }
      />
      {error ?
        <FieldError
          message={isDenied ? t("location.denied") : t("location.unavailable")}
        />
      : <Text variant="caption" color="onSurfaceVariant" isCentered>
          {t("location.useDeviceHint")}
        </Text>
      }
      {isDenied && Platform.OS !== "web" && (
        <Button
          variant="text"
          label={t("permissions.openSettings")}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  )
}
