#system-prompt {
	position: fixed;
	inset: auto 16px 32px;
	z-index: 1;
	padding: 32px 16px;
	border-radius: 24px;
	background: #3f3f46;
	color: #fafafa;
	font:
		16px system-ui,
		sans-serif;
	text-align: center;
}
