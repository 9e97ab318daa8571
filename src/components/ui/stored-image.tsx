import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '@/hooks/use-file-uri';

import { ThemedIcon } from './themed-icon';

interface StoredImageProps {
	/** A `FileStore` path. */
	readonly path: string;
	/** Omitted for a decorative image. */
	readonly label?: string;
	readonly contentFit?: ImageContentFit;
}

/** Fills its parent. The disk cache is off, because a cached copy would outlive an erase. */
export function StoredImage({
	path,
	label = '',
	contentFit = 'cover',
}: StoredImageProps): ReactNode {
	const { data: uri, isError } = useFileUri(path);
	const [failedPath, setFailedPath] = useState<string | null>(null);
	if (isError || failedPath === path) {
		return (
			<View
				accessible
				role="img"
				aria-label="Photo unavailable"
				className="absolute inset-0 items-center justify-center bg-default"
			>
				<ThemedIcon icon={ImageOff} colour="muted" />
			</View>
		);
	}
	return (
		<Image
			source={uri}
			recyclingKey={path}
			accessibilityLabel={label}
			contentFit={contentFit}
			cachePolicy="memory"
			onError={() => setFailedPath(path)}
			style={StyleSheet.absoluteFill}
		/>
	);
}
