import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFileSharing, devicePhotoFiles } from "./files";

// jest-expo backs expo-file-system with that library's own in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PHOTO_PATH = "photos/user-1/photo-1.jpg";
const REPORT_SOURCE = {
  uri: "https://api.kerbline.test/reports/charges.csv",
  headers: { Authorization: "Bearer token" },
};

async function saveCameraPicture(): Promise<string> {
  const picture = new File(Paths.cache, "picture.jpg");
  picture.write("JPEG data");
  await devicePhotoFiles.savePhoto(picture.uri, PHOTO_PATH);
  return picture.uri;
}

function downloadReport(fileName: string, onProgress = jest.fn()): Promise<string> {
  const { signal } = new AbortController();
  return deviceFileSharing.downloadFile(REPORT_SOURCE, { fileName, signal, onProgress });
}

describe("devicePhotoFiles", () => {
  afterEach(() => devicePhotoFiles.deleteDirectory("photos"));

  it("moves a picture from the cache to the document directory", async () => {
    const temporaryUri = await saveCameraPicture();

    expect(await new File(Paths.document, PHOTO_PATH).text()).toBe("JPEG data");
    expect(new File(temporaryUri).exists).toBe(false);
  });

  it("appends a photo with the MIME type that Android requires", async () => {
    await saveCameraPicture();
    const form = new FormData();
    const appendSpy = jest.spyOn(form, "append");

    await devicePhotoFiles.appendPhoto(form, PHOTO_PATH);

    expect(appendSpy).toHaveBeenCalledWith("file", {
      uri: devicePhotoFiles.getPhotoUri(PHOTO_PATH),
      name: "photo-1.jpg",
      type: "image/jpeg",
    });
  });

  it("appends a photo after an update has changed the document directory's path", async () => {
    await saveCameraPicture();
    const newDirectory = new Directory(Paths.document, "updated");
    newDirectory.create();
    await new Directory(Paths.document, "photos").move(newDirectory);
    jest.spyOn(Paths, "document", "get").mockReturnValueOnce(newDirectory);

    await expect(devicePhotoFiles.appendPhoto(new FormData(), PHOTO_PATH)).resolves.toBeUndefined();
  });

  it("refuses to append a photo whose file is missing", async () => {
    await expect(devicePhotoFiles.appendPhoto(new FormData(), PHOTO_PATH)).rejects.toThrow(
      "does not exist",
    );
  });

  it.each(["Camera", "ImageManipulator"])("clears a picture left in %s", async (directoryName) => {
    const picture = new File(Paths.cache, directoryName, "picture.jpg");
    picture.create({ intermediates: true });

    await devicePhotoFiles.clearTemporaryPictures();

    expect(picture.exists).toBe(false);
  });

  it("lists the paths of a directory's photos", async () => {
    await saveCameraPicture();

    expect(await devicePhotoFiles.listPhotos("photos/user-1")).toEqual([PHOTO_PATH]);
  });

  it("lists no photos for an absent directory", async () => {
    expect(await devicePhotoFiles.listPhotos("photos/user-1")).toEqual([]);
  });

  it("deletes a photo", async () => {
    await saveCameraPicture();

    await devicePhotoFiles.deletePhoto(PHOTO_PATH);

    expect(new File(Paths.document, PHOTO_PATH).exists).toBe(false);
  });

  it("ignores the deletion of an absent photo", async () => {
    await expect(devicePhotoFiles.deletePhoto(PHOTO_PATH)).resolves.toBeUndefined();
  });
});

describe("deviceFileSharing", () => {
  // The library's mock of a task writes no file, unlike its mock of this function.
  beforeEach(() => {
    jest.spyOn(File, "createDownloadTask").mockImplementation((...parameters) => ({
      downloadAsync: () => File.downloadFileAsync(...parameters),
    }));
  });

  it("downloads with the session's headers", async () => {
    const downloadSpy = jest.spyOn(File, "downloadFileAsync");

    await downloadReport("charges.csv");

    expect(downloadSpy.mock.lastCall?.[2]?.headers).toEqual(REPORT_SOURCE.headers);
  });

  it("reports the number of bytes received", async () => {
    const onProgress = jest.fn();

    const fileUri = await downloadReport("charges.csv", onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(new File(fileUri).size);
  });

  it("deletes the previous download", async () => {
    const previousUri = await downloadReport("december.csv");

    await downloadReport("january.csv");

    expect(new File(previousUri).exists).toBe(false);
  });

  it("shares a file with the CSV type of each platform", async () => {
    await deviceFileSharing.shareCsvFile("file:///cache/charges.csv");

    expect(shareAsync).toHaveBeenCalledWith("file:///cache/charges.csv", {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  });
});
