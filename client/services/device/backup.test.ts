import { mkdir } from "@dr.pogodin/react-native-fs";

import { getPhotoPath } from "@/lib/photos/photoPaths";

import { excludePhotosFromBackup } from "./backup";

jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/Documents",
  mkdir: jest.fn(),
}));

it("excludes the directory that holds every user's photos", async () => {
  await excludePhotosFromBackup();

  expect(mkdir).toHaveBeenCalledWith(`/Documents/${getPhotoPath("user", "photo").split("/")[0]}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
