/* Corrections to heroui-native in a browser. */
.pointer-events-box-none {
	pointer-events: none;
}
.switch__thumb {
	left: 2px !important;
	transition: left 150ms;
}
[aria-checked='true'] > .switch__thumb {
	left: 18px !important;
}

/* Focusing a control while a sheet moves would otherwise scroll the sheet's clipping container. */
#root [role='dialog'] > [style*='overflow'] {
	overflow: clip !important;
}

/* As on a phone, content that is hidden from assistive technology takes no keyboard focus. */
#root [aria-hidden='true'] {
	interactivity: inert;
}
#root * {
	scrollbar-width: none;
	resize: none;
}

/* As on a phone, a covered screen keeps its layout. Without it, its lists lose their scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
	opacity: 0;
}

/* A narrow window shows the app below a strip that opens the device panel. */
body {
	display: flex;
	flex-direction: column;
	background: #27272a !important;
}
/* The transform makes the frame the containing block of fixed-position overlays. */
body > #root {
	min-height: 0;
	overflow: clip;
	transform: translateZ(0);
}

#device-panel {
	order: -1;
	color: #fafafa;
	color-scheme: dark;
	font:
		13px/1.4 system-ui,
		sans-serif;
}
#device-panel .panel-toggle {
	display: block;
	width: 100%;
	height: 24px;
	font-size: 11px;
	cursor: pointer;
}
#device-panel .panel-content {
	position: fixed;
	inset: 24px 0 0;
	z-index: 1;
	overflow-y: auto;
	padding: 12px;
	background: #27272a;
}
#device-panel fieldset {
	display: flex;
	flex-wrap: wrap;
	align-items: end;
	gap: 8px;
	min-width: 0;
	margin-bottom: 12px;
	padding: 8px 12px 12px;
	border: 1px solid #52525b;
	border-radius: 12px;
}
#device-panel legend {
	padding: 0 4px;
	font-weight: 600;
}
#device-panel label {
	display: grid;
	gap: 2px;
}
#device-panel fieldset > :is(p, ul, ol, output) {
	width: 100%;
	overflow-wrap: anywhere;
}
#device-panel fieldset :is(button, input, select) {
	min-height: 30px;
	max-width: 100%;
	padding: 4px 10px;
	border: 1px solid #71717a;
	border-radius: 8px;
	background: #3f3f46;
}
#device-panel fieldset button {
	cursor: pointer;
}
#device-panel fieldset button:disabled {
	opacity: 0.5;
}

#second-tab-notice {
	position: fixed;
	inset: 0;
	z-index: 2;
	display: grid;
	place-content: center;
	gap: 16px;
	padding: 24px;
	background: #27272a;
	color: #fafafa;
	font:
		16px system-ui,
		sans-serif;
}

/* The breakpoint is repeated in panel/panel-visibility.ts. */
@media (min-width: 840px) {
	body {
		flex-direction: row;
		align-items: center;
		justify-content: center;
		gap: 32px;
	}
	body > #root {
		flex: none;
		width: 390px;
		height: min(844px, 100% - 32px);
		border-radius: 28px;
		outline: 1px solid #52525b;
	}
	#device-panel {
		order: 1;
		display: flex;
		flex-direction: column;
		width: 380px;
		height: min(844px, 100% - 32px);
	}
	#device-panel .panel-content {
		position: static;
		flex: 1;
	}
}
