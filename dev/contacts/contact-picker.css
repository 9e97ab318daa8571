.contact-picker {
	width: 280px;
	margin: auto;
	border-radius: 16px;
	background: #27272a;
	color: #fafafa;
	font:
		16px system-ui,
		sans-serif;
}
.contact-picker button {
	display: block;
	width: 100%;
	padding: 14px;
	border-bottom: 1px solid #3f3f46;
	cursor: pointer;
}
