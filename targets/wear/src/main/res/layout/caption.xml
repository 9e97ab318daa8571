<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:gravity="center"
  android:paddingVertical="4dp"
  android:textColor="#A1A1AA"
  android:textSize="14sp" />
