export type PhotoParams = {
  PhotoViewer: {
    partitionId: string;
    photoIds: string[];
    initialIndex: number;
  };
};
