import { act, createRef } from "react";
import { create } from "react-test-renderer";
import Viewfinder from "../../src/Device/Viewfinder.jsx";

export const renderElement = element => act(async () => create(element));

export const unmountRenderer = renderer => act(async () => renderer.unmount());

/** Takes a photo through the real Viewfinder, and returns its temporary URI. */
export const capturePhoto = async () => {
    const viewfinderRef = createRef();
    const renderer = await renderElement(
        <Viewfinder ref={viewfinderRef} facing="back" onReady={jest.fn()} />,
    );
    const temporaryUri = await viewfinderRef.current.capturePhoto();
    await unmountRenderer(renderer);
    return temporaryUri;
};
