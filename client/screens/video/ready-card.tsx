import type { ReactElement } from "react";

import { Card, Divider } from "@/components/card";
import { useAnnouncement } from "@/hooks/use-announcement";
import { SettingButton, SettingRow } from "@/screens/settings/setting-row";
import { VIDEO_SIDE } from "@shared/video/video";

const READY = "Your video is ready";

export function ReadyCard({ onEdit }: { onEdit: () => void }): ReactElement {
  useAnnouncement(READY);
  return (
    <Card>
      <SettingRow
        icon="check"
        title={READY}
        detail={`${VIDEO_SIDE} × ${VIDEO_SIDE} MP4, kept with this result`}
        testID="video-ready"
      />
      <Divider />
      <SettingButton
        icon="edit-2"
        title="Make it again"
        detail="Change the picture or caption"
        chevron="right"
        onPress={onEdit}
        testID="edit-video"
      />
    </Card>
  );
}
